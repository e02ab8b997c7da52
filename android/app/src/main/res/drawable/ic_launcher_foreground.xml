<?xml version="1.0" encoding="utf-8"?>
<!-- Inside the 66 dp safe circle. The keyhole is a hole, so this is the monochrome layer too. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.78"
        android:scaleY="0.78"
        android:translateX="29.04"
        android:translateY="28.26">
        <path
            android:pathData="M20,33 v-3 a12,12 0 0 1 24,0 v3"
            android:strokeColor="@color/action"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:pathData="M32,5 v5 M14.3,12.3 l3.5,3.5 M49.7,12.3 l-3.5,3.5 M7.5,25 l4.5,0.9 M56.5,25 l-4.5,0.9"
            android:strokeColor="@color/action"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="@color/brand_on_night"
            android:pathData="M20,32 h24 a9,9 0 0 1 9,9 v10 a9,9 0 0 1 -9,9 h-24 a9,9 0 0 1 -9,-9 v-10 a9,9 0 0 1 9,-9 Z M29.5,42.5 v7 a2.5,2.5 0 0 0 5,0 v-7 a2.5,2.5 0 0 0 -5,0 Z" />
    </group>
</vector>
