import fc from 'fast-check';

// The fixed default keeps runs reproducible; set PROPERTY_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270108) });
