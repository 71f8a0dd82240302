import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

export const BIOMETRY_ICONS = {
  faceId: ScanFace,
  touchId: Fingerprint,
  biometrics: Fingerprint,
};
