<resources>
    <color name="page">#121214</color>
    <color name="accent">#D1AA67</color>
</resources>
