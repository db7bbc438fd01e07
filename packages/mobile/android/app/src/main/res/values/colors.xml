<!-- page and action equal the tokens in src/theme/theme.ts. -->
<resources>
    <color name="page">#FCFCFC</color>
    <color name="action">#0761E0</color>
    <color name="icon_background">#0761E0</color>
</resources>
