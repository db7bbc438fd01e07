<resources>
    <color name="page">#1C1C1E</color>
    <color name="action">#6CB4FF</color>
</resources>
