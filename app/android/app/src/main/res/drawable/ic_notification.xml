<!-- The status bar keeps only the outline, and tints it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="4"
        android:translateY="4">
        <path
            android:pathData="M3,50 A47,47 0 1 1 97,50 A47,47 0 1 1 3,50 Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M37,27 V57 Q37,71 51,71 H60"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M68,71 A5,5 0 1 1 78,71 A5,5 0 1 1 68,71 Z" />
    </group>
</vector>
