<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The tokens of src/theme that Android draws itself: the icon, the splash and the overlay. -->
    <color name="canvas">#F8F7F3</color>
    <color name="brand">#146F56</color>
    <color name="action">#F4A62A</color>
    <color name="on_action">#241A05</color>
    <color name="night">#182542</color>
    <color name="night_raised">#2A3651</color>
    <color name="on_night">#F4F7F3</color>
    <color name="on_night_soft">#B2BFDA</color>
    <color name="brand_on_night">#5CC9A2</color>
</resources>
