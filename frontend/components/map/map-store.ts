import { create } from 'zustand';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { MapMarker } from '@cafe-finder/domain/schemas/map';
import { cameraAt, ZOOM, type Camera } from './camera';

/** A cafe, or as much of one as its pin knows. */
export type CafePoint = Cafe | Extract<MapMarker, { type: 'cafe' }>;

interface MapState {
  /** Where the app last sent the view, where it is now, and where the pins are for. Null until there is a place to show. */
  cameras: { target: Camera; view: Camera; searched: Camera } | null;
  /** The card: the cafe that was tapped, and how many cafes on from it the user has swiped. */
  choice: { first: CafePoint; step: number } | null;
  /** Names the search centre that the map last went to. */
  followed: string | null;
}

export const useMapState = create<MapState>(() => ({ cameras: null, choice: null, followed: null }));

function changeCameras(
  change: (now: NonNullable<MapState['cameras']>) => Partial<MapState['cameras']>,
): void {
  useMapState.setState(({ cameras }) => ({ cameras: cameras && { ...cameras, ...change(cameras) } }));
}

/** Moves the view and loads its pins, with the card of `cafe` or none. */
export function goTo(camera: Camera, cafe?: CafePoint): void {
  const cameras = { target: { ...camera }, view: camera, searched: camera };
  useMapState.setState({ cameras, choice: cafe ? { first: cafe, step: 0 } : null });
}

export const showCafe = (cafe: CafePoint) => goTo(cameraAt(cafe, ZOOM.street), cafe);
export const slideTo = (target: Camera) => changeCameras(() => ({ target, view: target, searched: target }));
export const noteView = (view: Camera) => changeCameras(() => ({ view }));
export const searchView = () => changeCameras(({ view }) => ({ searched: view }));
export const choose = (first: CafePoint, step = 0) => useMapState.setState({ choice: { first, step } });
export const closeCard = () => useMapState.setState({ choice: null });

/** Goes to a new search centre once. A cafe that the map was opened on, or a view that is there already, stays. */
export function follow(name: string, centre: Point, zoom: number): void {
  const { followed, choice, cameras } = useMapState.getState();
  if (name === followed) return;
  useMapState.setState({ followed: name });
  const stays = (followed === null && choice) || (cameras && distanceM(cameras.view, centre) < 1);
  if (!stays) goTo(cameraAt(centre, zoom));
}
