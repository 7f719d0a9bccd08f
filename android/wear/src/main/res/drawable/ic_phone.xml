<?xml version="1.0" encoding="utf-8"?>
<!-- "cellphone-wireless" from Material Design Icons by Pictogrammers, Apache License 2.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M20.06 4.92Q21.47 6.33 22.24 8.16Q23.02 9.98 23.02 12Q23.02 14.02 22.24 15.84Q21.47 17.67 20.06 19.08L18.66 17.67Q19.78 16.55 20.39 15.09Q21 13.64 21 12Q21 10.36 20.39 8.91Q19.78 7.45 18.66 6.33ZM17.25 7.78Q18.09 8.58 18.54 9.68Q18.98 10.78 18.98 12Q18.98 13.22 18.54 14.32Q18.09 15.42 17.25 16.22L15.84 14.81Q17.02 13.64 17.02 12Q17.02 10.36 15.84 9.19ZM12.98 9.98Q13.83 9.98 14.41 10.57Q15 11.16 15 12Q15 12.84 14.41 13.43Q13.83 14.02 13.01 14.02Q12.19 14.02 11.6 13.43Q11.02 12.84 11.02 12Q11.02 11.16 11.6 10.57Q12.19 9.98 12.98 9.98ZM11.48 0.98Q12.52 0.98 13.27 1.73Q14.02 2.48 14.02 3.52V8.02H12V3.98H3V18.98H12V15.98H14.02V20.48Q14.02 21.52 13.27 22.27Q12.52 23.02 11.48 23.02H3.52Q2.48 23.02 1.73 22.27Q0.98 21.52 0.98 20.48V3.52Q0.98 2.48 1.73 1.73Q2.48 0.98 3.52 0.98Z" />
</vector>
