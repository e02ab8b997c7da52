<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="light_system_bars">false</bool>
</resources>
