<?xml version="1.0" encoding="utf-8"?>
<!-- For a window with no room for a button: the whole cover is one. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/overlay_badge"
    style="@style/overlay_column"
    android:background="@color/night"
    android:foreground="?android:attr/selectableItemBackground"
    android:padding="8dp">

    <TextView
        android:id="@+id/overlay_title"
        style="@style/overlay_small_title" />

    <TextView
        style="@style/overlay_caption"
        android:layout_marginTop="4dp"
        android:tag="Inter-SemiBold"
        android:text="@string/overlay_back"
        android:textColor="@color/action" />
</LinearLayout>
