<?xml version="1.0" encoding="utf-8"?>
<!-- A debug build installs beside the release, so it needs names of its own. -->
<resources>
    <string name="app_name" translatable="false">Dawnlatch debug</string>
    <string name="blocker_service_label">Dawnlatch debug</string>
</resources>
