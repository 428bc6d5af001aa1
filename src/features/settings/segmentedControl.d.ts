import '@react-native-segmented-control/segmented-control';

// The package declares this prop in its Flow types only.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}
