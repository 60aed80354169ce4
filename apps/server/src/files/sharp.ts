import sharp from 'sharp';

// No photo is read twice, and one thread for each leaves the other cores to requests.
sharp.cache(false);
sharp.concurrency(1);

export default sharp;
