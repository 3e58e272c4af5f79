import { Module } from '@nestjs/common';
import { KeyCheck } from './key-check.service';
import { KeyRotation } from './key-rotation.service';

@Module({ providers: [KeyCheck, KeyRotation] })
export class EncryptionModule {}
