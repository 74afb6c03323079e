import { computeHammingDistance, parseHash, type ParsedHash } from '../hammingDistance';
import { isWithinRetakeInterval, type TimedPhoto } from './timeline';

export const MAX_SIMILAR_HASH_DISTANCE = 10;

interface PhotoNode {
  photo: TimedPhoto;
  hash: ParsedHash;
  /** One array, in no particular order, that every node of the group refers to. */
  group: PhotoNode[];
}

function createNode(photo: TimedPhoto): PhotoNode {
  const node: PhotoNode = { photo, hash: parseHash(photo.measurements.perceptualHash), group: [] };
  node.group.push(node);
  return node;
}

function mergeGroups(a: PhotoNode[], b: PhotoNode[]): void {
  const [smaller, larger] = a.length < b.length ? [a, b] : [b, a];
  for (const node of smaller) {
    node.group = larger;
    larger.push(node);
  }
}

function mergeSimilarNodes(nodes: readonly PhotoNode[]): void {
  let startIndex = 0;
  nodes.forEach((node, nodeIndex) => {
    while (!isWithinRetakeInterval(node.photo, nodes[startIndex]!.photo)) {
      startIndex++;
    }
    for (let index = startIndex; index < nodeIndex; index++) {
      const { group, hash } = nodes[index]!;
      if (
        group !== node.group &&
        computeHammingDistance(node.hash, hash) <= MAX_SIMILAR_HASH_DISTANCE
      ) {
        mergeGroups(group, node.group);
      }
    }
  });
}

/**
 * Returns the connected components, of two or more photos, of the relation "within 10 s and within
 * Hamming distance 10". Each keeps the order of `timeline`.
 */
export function findSimilarGroups(timeline: readonly TimedPhoto[]): TimedPhoto[][] {
  const nodes = timeline.map(createNode);
  mergeSimilarNodes(nodes);

  const photosByGroup = new Map<PhotoNode[], TimedPhoto[]>();
  for (const { group, photo } of nodes) {
    const photos = photosByGroup.get(group) ?? [];
    photos.push(photo);
    photosByGroup.set(group, photos);
  }
  return [...photosByGroup.values()].filter((photos) => photos.length > 1);
}

/** Two photos of one group need not be similar, because other photos can connect them. */
export function isSimilarPair(a: TimedPhoto, b: TimedPhoto): boolean {
  return findSimilarGroups([a, b]).length > 0;
}
