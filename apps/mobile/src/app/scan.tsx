import { useLocalSearchParams } from 'expo-router';
import { ScannerScreen } from '../components/scanner/scanner-screen';
import { checkScopeIn } from '../lib/check-scope';

export default function ScanRoute() {
  return <ScannerScreen scope={checkScopeIn(useLocalSearchParams())} />;
}
