<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Dawnlatch.Splash">
        <item name="android:windowSplashScreenBackground">@color/canvas</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_mark</item>
    </style>
</resources>
