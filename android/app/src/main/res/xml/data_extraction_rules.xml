<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- The journal alone: encrypted storage is unreadable without this phone's keystore. -->
    <device-transfer>
        <include domain="file" path="journal" />
    </device-transfer>
</data-extraction-rules>
