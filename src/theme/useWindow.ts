import { createContext, useContext } from 'react';
import { Dimensions } from 'react-native';

export const WindowContext = createContext(Dimensions.get('window'));

/** As useWindowDimensions, without a subscription for every row that asks. */
export const useWindow = () => useContext(WindowContext);
