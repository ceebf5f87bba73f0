<resources>
    <color name="icon_background">#0066cc</color>
</resources>
