<resources>
    <color name="icon_ground">#1e293b</color>
</resources>
