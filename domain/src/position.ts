export type Position = {lat: number; lng: number};
