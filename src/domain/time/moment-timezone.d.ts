// The package declares types only for its main entry, which bundles 700 KB of zone history.
declare module 'moment-timezone/builds/moment-timezone-with-data-10-year-range' {
  import moment from 'moment-timezone';

  export default moment;
}
