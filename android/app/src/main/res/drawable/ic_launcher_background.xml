<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0H108V108H0Z">
        <!-- The gradient spans the central 72 dp, which is the part that a launcher shows. -->
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#007AFF"
                android:startX="18"
                android:startY="18"
                android:endColor="#5856D6"
                android:endX="90"
                android:endY="90" />
        </aapt:attr>
    </path>
</vector>
