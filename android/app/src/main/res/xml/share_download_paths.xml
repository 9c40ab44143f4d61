<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of the same name: the roots of its file provider. -->
<paths>
    <files-path name="documents" path="documents/" />
    <cache-path name="cache" path="cache/" />
</paths>
