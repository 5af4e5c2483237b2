<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1624"
    android:viewportHeight="1624">
    <!-- The path of assets/icon.svg, inset to fit the safe zone of an adaptive icon. -->
    <group
        android:translateX="300"
        android:translateY="300">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M746.1 208.7A53.4 53.4 0 0 1 815.3 277.9L587 855.9A49.7 49.7 0 0 1 494.7 856.1L414.5 655.6A14.7 14.7 0 0 1 417.5 640L487 566.4A40.5 40.5 0 0 1 523.6 554.4L529.5 555.5A69.9 69.9 0 0 0 591.3 536.1L681.6 445.8A16.1 16.1 0 0 0 681.6 423A16.1 16.1 0 0 0 658.9 423L581.4 500.5A12.4 12.4 0 0 1 563.9 500.5A12.4 12.4 0 0 1 563.9 482.9L641.3 405.5A16.1 16.1 0 0 0 641.3 382.7A16.1 16.1 0 0 0 618.5 382.7L541.1 460.1A12.4 12.4 0 0 1 523.5 460.1A12.4 12.4 0 0 1 523.5 442.6L601 365.1A16.1 16.1 0 0 0 601 342.4A16.1 16.1 0 0 0 578.2 342.4L487.9 432.7A69.9 69.9 0 0 0 468.5 494.5L469.6 500.4A40.5 40.5 0 0 1 457.6 537L384 606.5A14.7 14.7 0 0 1 368.4 609.5L167.9 529.3A49.7 49.7 0 0 1 168.1 437Z" />
    </group>
</vector>
