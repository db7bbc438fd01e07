<!-- The root directory of src/native/filePaths.ts. -->
<paths>
    <files-path name="documents" path="documents/" />
</paths>
