/** A made-up 3-day bulletin in NOAA's layout, whose table crosses the new year. */
export const YEAR_END_BULLETIN = `:Product: 3-Day Forecast
:Issued: 2026 Dec 31 1230 UTC
# Test fixture
#
A. NOAA Geomagnetic Activity Observation and Forecast

The highest Kp of the period is 8.67 (NOAA Scale
G4).

NOAA Kp index breakdown Dec 31-Jan 02 2027

             Dec 31       Jan 01       Jan 02
00-03UT       0.00         8.67 (G4)    4.33     
03-06UT       1.00         7.00 (G3)    3.00     
06-09UT       1.33         4.00         2.00     
09-12UT       1.67         3.67         2.00     
12-15UT       2.00         3.00         2.00     
15-18UT       3.00         3.00         1.67     
18-21UT       4.33         2.67         1.33     
21-00UT       4.67 (G1)    2.33         1.00     

Rationale: A fast CME may cause G4
(Severe) storming on 01 Jan.  Quiet conditions follow.

B. NOAA Solar Radiation Activity Observation and Forecast

Proton flux stayed low.

Solar Radiation Storm Forecast for Dec 31-Jan 02 2027

              Dec 31  Jan 01  Jan 02
S1 or greater   10%     15%      5%

Rationale: A radiation storm is unlikely.

C. NOAA Radio Blackout Activity and Forecast

There was one R1 blackout.

Radio Blackout Forecast for Dec 31-Jan 02 2027

              Dec 31        Jan 01        Jan 02
R1-R2           60%           55%           50%
R3 or greater   10%            5%            1%

Rationale: More M-class flares are likely.
`;
