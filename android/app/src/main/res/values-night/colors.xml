<resources>
    <color name="band">#312E81</color>
    <color name="accent">#818CF8</color>
    <color name="widget_glow">#5B21B6</color>
</resources>
