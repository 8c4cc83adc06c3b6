<resources>
    <color name="accent">#4CAF66</color>
    <color name="ground">#0F172A</color>
</resources>
