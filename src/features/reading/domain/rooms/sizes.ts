/** What buildings are like, in metres. The room finder assumes nothing else about a drawing's size. */
export const SIZES = {
  thinnestWall: 0.06,
  thickestPartition: 0.23,
  thickestWall: 0.65,
  shortestWall: 0.2,
  narrowestDoor: 0.5,
  widestCupboardDoor: 0.66,
  widestDoor: 1.3,
  widestDoubleDoor: 2.1,
  /** A garage door, or a run of windows. */
  widestOpening: 6,
  /** Floor does not carry on through a slot narrower than this. */
  narrowestPassage: 0.42,
} as const;
