<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="blocker_service_label">Dawnlatch</string>
    <string name="blocker_service_summary">Locks the trading apps that you choose</string>
    <string name="blocker_service_description">Dawnlatch uses this service to see which apps are on screen, and to cover the ones that you protect while your session is locked. It notes when you open one of them. It never reads what is on the screen or what you type, and nothing leaves this phone.</string>

    <string name="overlay_title">%1$s is locked</string>
    <string name="overlay_title_unnamed">This app is locked</string>
    <string name="overlay_today">Today</string>
    <string name="overlay_tomorrow">Tomorrow</string>
    <string name="overlay_help">Position still open? Find help in Dawnlatch, under Settings, Blocker.</string>
    <string name="overlay_back">Back to the app</string>
    <string name="overlay_back_hint">Opens Dawnlatch</string>
    <string name="overlay_drag_hint">Drag down to close</string>
</resources>
