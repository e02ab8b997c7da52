<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/on_night_soft">
    <item android:id="@android:id/mask">
        <shape android:shape="rectangle">
            <corners android:radius="30dp" />
            <solid android:color="@color/on_night" />
        </shape>
    </item>
</ripple>
