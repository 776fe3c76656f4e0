<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="680" android:viewportHeight="680">
    <group android:translateX="84" android:translateY="84">
        <path android:fillColor="#8FD9A0" android:pathData="M156,330c0,-56 -10,-98 -38,-136c56,24 88,72 96,136zM356,330c0,-56 10,-98 38,-136c-56,24 -88,72 -96,136z" />
        <path android:fillColor="#FFFFFF" android:pathData="M226,330c-10,-84 4,-156 48,-218c-4,76 14,140 12,218z" />
        <path android:fillColor="#FFD23F" android:pathData="M128,342h38v20h10v-20h33v20h10v-20h32v32h10v-32h32v20h10v-20h33v20h10v-20h38v52h-256z" />
    </group>
</vector>
