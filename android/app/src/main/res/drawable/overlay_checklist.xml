<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:fillColor="@color/action"
        android:pathData="M0,20a20,20 0,1 0,40 0a20,20 0,1 0,-40 0z" />
    <path
        android:pathData="M12,13h5v5h-5zM21.5,15.5h7M11.5,24.5l2.5,2.5l4,-4.5M21.5,25h7"
        android:strokeWidth="1.8"
        android:strokeColor="@color/on_action"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
