<!--
    Backup and device transfer from Android 12. RKStorage is AsyncStorage's database, and Android
    adds its -journal and -wal files. An include rule excludes everything else, such as the session
    token and the image cache.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="RKStorage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
    </device-transfer>
</data-extraction-rules>
