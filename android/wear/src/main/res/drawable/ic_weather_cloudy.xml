<?xml version="1.0" encoding="utf-8"?>
<!-- "weather-cloudy" from Material Design Icons by Pictogrammers, Apache License 2.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M6 18.98Q4.64 18.98 3.49 18.33Q2.34 17.67 1.66 16.52Q0.98 15.38 0.98 14.02Q0.98 12.66 1.66 11.51Q2.34 10.36 3.49 9.68Q4.64 9 6 9Q6.75 7.22 8.37 6.12Q9.98 5.02 12 5.02Q13.69 5.02 15.14 5.81Q16.59 6.61 17.48 7.99Q18.38 9.38 18.52 11.02H18.98Q20.67 11.02 21.84 12.19Q23.02 13.36 23.02 15Q23.02 16.64 21.84 17.81Q20.67 18.98 18.98 18.98ZM18.98 12.98H17.02V12Q17.02 10.64 16.34 9.49Q15.66 8.34 14.51 7.66Q13.36 6.98 12 6.98Q10.12 6.98 8.74 8.18Q7.36 9.38 7.08 11.2Q6.52 11.02 6 11.02Q4.73 11.02 3.87 11.88Q3 12.75 3 13.99Q3 15.23 3.87 16.12Q4.73 17.02 6 17.02H18.98Q19.83 17.02 20.41 16.43Q21 15.84 21 15Q21 14.16 20.41 13.57Q19.83 12.98 18.98 12.98Z" />
</vector>
