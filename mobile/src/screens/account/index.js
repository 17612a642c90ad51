import { About } from './About';
import { BusinessProfile } from './BusinessProfile';
import { BusinessSetup } from './BusinessSetup';
import { DeleteData } from './DeleteData';
import { More } from './More';
import { SignIn } from './SignIn';
import { Staff } from './Staff';

export const screens = { SignIn, BusinessSetup, More, BusinessProfile, Staff, About, DeleteData };
