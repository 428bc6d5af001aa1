import './seedPropertyTests';
