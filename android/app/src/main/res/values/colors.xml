<resources>
    <color name="accent">#2F6F3F</color>
    <color name="ground">#FCFBF9</color>
    <color name="icon_ground">#2F6F3F</color>
</resources>
