<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="overlay_theme" parent="@android:style/Theme.Material.NoActionBar" />

    <!-- A tag names a font among the assets, which OverlayView applies. -->
    <style name="overlay_body" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:tag">Inter-Regular</item>
        <item name="android:textColor">@color/on_night_soft</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="overlay_caption" parent="overlay_body">
        <item name="android:textSize">13sp</item>
    </style>

    <style name="overlay_eyebrow" parent="overlay_body">
        <item name="android:letterSpacing">0.1</item>
        <item name="android:tag">Inter-SemiBold</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="overlay_heading" parent="overlay_body">
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">3</item>
        <item name="android:tag">Outfit-SemiBold</item>
        <item name="android:textColor">@color/on_night</item>
        <item name="android:textSize">28sp</item>
    </style>

    <style name="overlay_small_title" parent="overlay_heading">
        <item name="android:maxLines">2</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="overlay_figure" parent="overlay_heading">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:letterSpacing">0.01</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="overlay_button" parent="overlay_body">
        <item name="android:minHeight">52dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:tag">Inter-SemiBold</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/on_night</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="overlay_column" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="overlay_panel" parent="overlay_column">
        <item name="android:layout_marginTop">8dp</item>
        <item name="android:background">@drawable/overlay_panel</item>
        <item name="android:paddingHorizontal">20dp</item>
        <item name="android:paddingVertical">12dp</item>
    </style>

    <!-- Takes the room above the buttons, and scrolls when large text needs more. -->
    <style name="overlay_scroller" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:fillViewport">true</item>
    </style>
</resources>
