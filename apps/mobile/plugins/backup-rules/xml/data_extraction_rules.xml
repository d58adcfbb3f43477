<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- Shared preferences hold secure-store values, which another phone cannot decrypt. -->
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
