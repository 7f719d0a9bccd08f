import { useImperativeHandle } from 'react';
import { Image } from 'react-native';

import type { CameraViewProps } from '../../src/shared/services/camera';

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400" preserveAspectRatio="xMidYMid slice">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3b6fb0"/><stop offset=".7" stop-color="#f3c892"/></linearGradient>
<rect width="300" height="400" fill="url(#sky)"/><circle cx="215" cy="175" r="24" fill="#fff4d6"/>
<path d="M0 240 70 150l45 55 35-30 80 85 70-50v190H0z" fill="#56688c"/>
<path d="M0 290q80-60 160-10t140-10v130H0z" fill="#2f5550"/><path d="M0 340q120-40 300 10v50H0z" fill="#1b3a34"/></svg>`;

const FAKE_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(LANDSCAPE_SVG)}`;

export function FakeCameraView({ ref, style }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => FAKE_PHOTO_URI }));
  return <Image source={{ uri: FAKE_PHOTO_URI }} style={style as object} />;
}
