<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Dawnlatch" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:statusBarColor">@color/canvas</item>
        <item name="android:navigationBarColor">@color/canvas</item>
        <item name="android:windowLightStatusBar">@bool/light_system_bars</item>
        <item name="android:windowLightNavigationBar">@bool/light_system_bars</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- React Native measures text without it, so on Android 15 a tight label would lose its last word. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
        <!-- AppCompat's own background can crash React Native's TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="Theme.Dawnlatch.Splash">
        <item name="android:windowBackground">@drawable/splash</item>
    </style>
</resources>
