<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <path android:pathData="M0 0H100V100H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startColor="#667EEA" android:endColor="#764BA2"
                android:startX="0" android:startY="0" android:endX="100" android:endY="100" />
        </aapt:attr>
    </path>
</vector>
