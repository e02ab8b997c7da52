<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="canvas">#0F1513</color>
    <color name="brand">#5CC9A2</color>
</resources>
