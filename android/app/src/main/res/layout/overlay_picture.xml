<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column"
    android:background="@color/night"
    android:padding="8dp">

    <TextView
        android:id="@+id/overlay_title"
        style="@style/overlay_small_title" />

    <TextView
        style="@style/overlay_caption"
        android:layout_marginTop="4dp"
        android:text="@string/overlay_drag_hint" />
</LinearLayout>
