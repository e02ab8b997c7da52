<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Later versions draw the same picture from the theme. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/canvas" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/splash_mark"
        android:gravity="center" />
</layer-list>
