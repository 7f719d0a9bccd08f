export interface WeatherSource {}
