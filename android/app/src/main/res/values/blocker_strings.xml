<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="blocker_service_label">Dawnlatch</string>
    <string name="blocker_service_summary">Locks the trading apps that you choose</string>
    <string name="blocker_service_description">Dawnlatch uses this service to see which apps are on screen, and to cover the ones that you protect when your rules say so. It reads which app owns each window, where the window is and its title, and notes when you open a protected app. It never reads what is inside a window or what you type, and nothing leaves this phone.</string>

    <string name="overlay_today">Today</string>
    <string name="overlay_tomorrow">Tomorrow</string>
    <string name="overlay_help">Position still open?</string>
    <string name="overlay_back">Back to the app</string>
    <string name="overlay_log">Log a trade</string>
    <string name="overlay_answer">Nothing new</string>
    <string name="overlay_drag_hint">Drag down to close</string>
</resources>
