<!-- The equivalent of data_extraction_rules.xml for Android 11 and earlier. -->
<full-backup-content>
    <include domain="database" path="RKStorage" />
</full-backup-content>
