<!-- The mark takes the middle half, clear of every launcher mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <group
        android:translateX="50"
        android:translateY="50">
        <path
            android:pathData="M3,50 A47,47 0 1 1 97,50 A47,47 0 1 1 3,50 Z"
            android:strokeColor="@color/brass"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M37,27 V57 Q37,71 51,71 H60"
            android:strokeColor="@color/brass"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:fillColor="@color/brass"
            android:pathData="M68,71 A5,5 0 1 1 78,71 A5,5 0 1 1 68,71 Z" />
    </group>
</vector>
