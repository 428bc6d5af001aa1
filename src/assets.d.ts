// Metro resolves an imported asset file to a module ID that expo-asset accepts.
declare module '*.bin' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.mp4' {
  const moduleId: number;
  export default moduleId;
}
