<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#8A6420</color>
    <color name="logo_ground">#303237</color>
    <color name="logo_mark">#D1AA67</color>
</resources>
