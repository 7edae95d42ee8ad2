<resources>
    <color name="brand">#0B6477</color>
    <color name="accent">#0B6477</color>
    <color name="page">#F3F6F7</color>
</resources>
