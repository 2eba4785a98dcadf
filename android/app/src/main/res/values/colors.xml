<resources>
    <color name="icon_background">#4F46E5</color>
    <color name="band">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="widget_glow">#7C3AED</color>
    <color name="on_band">#FFFFFF</color>
    <color name="band_card">#1FFFFFFF</color>
    <color name="band_rule">#40FFFFFF</color>
</resources>
