<resources>
    <color name="accent">#62BCCF</color>
    <color name="page">#0A161B</color>
</resources>
