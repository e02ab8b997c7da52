<?xml version="1.0" encoding="utf-8"?>
<!-- For picture-in-picture, which has no room for a button: the whole cover is one. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/overlay_back"
    style="@style/overlay_column"
    android:background="@color/night"
    android:foreground="?android:attr/selectableItemBackground"
    android:padding="8dp">

    <TextView
        android:id="@+id/overlay_title"
        style="@style/overlay_heading"
        android:maxLines="2"
        android:text="@string/overlay_title_unnamed"
        android:textSize="15sp" />

    <TextView
        style="@style/overlay_caption"
        android:layout_marginTop="4dp"
        android:tag="Inter-SemiBold"
        android:text="@string/overlay_back"
        android:textColor="@color/action" />
</LinearLayout>
