import type { StarTile, StarTileReader } from '@/domain/stars/tileReader';
import type { StarTileAddress } from '@/domain/stars/tileSelection';

/** A phone reads a tile on the JavaScript thread, so this bounds the work of one frame. */
const MAX_PENDING_READ_COUNT = 4;

interface StarTileCacheOptions {
  readTile: StarTileReader;
  maxByteCount: number;
  onLoad: () => void;
  onEvict: (tile: StarTile) => void;
  onError: (error: unknown) => void;
}

/** Loads star tiles on demand and evicts the least recently used. */
export class StarTileCache {
  private byteCount = 0;
  /** In order of use, most recent last. */
  private readonly tiles = new Map<string, StarTile>();
  private readonly pendingKeys = new Set<string>();

  constructor(private readonly options: StarTileCacheOptions) {}

  /** Returns those of `addresses` that are loaded, and starts to read the first of the others. */
  requestTiles(addresses: readonly StarTileAddress[]): StarTile[] {
    const loadedTiles = [];
    for (const address of addresses) {
      const tile = this.tiles.get(address.key);
      if (tile) {
        this.tiles.delete(tile.key);
        this.tiles.set(tile.key, tile);
        loadedTiles.push(tile);
      } else if (
        this.pendingKeys.size < MAX_PENDING_READ_COUNT &&
        !this.pendingKeys.has(address.key)
      ) {
        this.pendingKeys.add(address.key);
        this.options.readTile(address).then(this.addTile, this.options.onError);
      }
    }
    return loadedTiles;
  }

  private readonly addTile = (tile: StarTile): void => {
    this.pendingKeys.delete(tile.key);
    this.tiles.set(tile.key, tile);
    this.byteCount += tile.records.byteLength;
    for (const oldestTile of this.tiles.values()) {
      if (this.byteCount <= this.options.maxByteCount) break;
      this.tiles.delete(oldestTile.key);
      this.byteCount -= oldestTile.records.byteLength;
      this.options.onEvict(oldestTile);
    }
    this.options.onLoad();
  };
}
