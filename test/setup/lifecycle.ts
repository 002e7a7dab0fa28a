import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// A passing wait ends as soon as its condition holds, so the timeout only has to outlast a busy CPU.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());
